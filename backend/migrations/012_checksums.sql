-- The server fills this in from the files at the end of each upgrade.
alter table migrations add column checksum text;
