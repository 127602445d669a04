-- At most one code per resident, so a new one cancels the one before.
create table tablet_codes (
    resident_id uuid primary key references residents,
    member_id uuid not null references members,
    created_by uuid not null references members,
    code_hash text not null unique,
    expires_at timestamptz(3) not null
);
