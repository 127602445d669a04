-- A waiting mail goes in the same transaction as the reason to send it. A deleted invite takes its mail by foreign key.

create function internal.withdraw_invite_mail() returns trigger language plpgsql security definer as $$
begin
    delete from waiting_mails where invite_id = old.id;
    if new.code_hash <> old.code_hash then
        new.mail := 'failed';
    end if;
    return new;
end $$;
create trigger withdraw_mail before update of code_hash, used_at on invites
    for each row when (new.code_hash <> old.code_hash or new.used_at is not null)
    execute function internal.withdraw_invite_mail();

-- The address may have become another member's since. Mail with an invite follows that invite.
create function internal.withdraw_address_mail() returns trigger language plpgsql security definer as $$
begin
    delete from waiting_mails
    where recipient = old.email and invite_id is null and not exists (select from member_addresses where email = old.email);
    return null;
end $$;
create trigger withdraw_mail after update of email or delete on member_addresses
    for each row execute function internal.withdraw_address_mail();
-- An erasure makes each of the member's former addresses due.
create trigger withdraw_mail after update of due_at on mail_removals
    for each row when (new.due_at <= now()) execute function internal.withdraw_address_mail();

create function internal.withdraw_member_mail() returns trigger language plpgsql security definer as $$
begin
    delete from waiting_mails
    where recipient = (select email from member_addresses where member_id = new.id) and invite_id is null;
    return null;
end $$;
create trigger withdraw_mail after update of status on members
    for each row when (new.status = 'removed' and old.status <> 'removed') execute function internal.withdraw_member_mail();
