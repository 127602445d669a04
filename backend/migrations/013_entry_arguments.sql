-- These were null in every row.
alter table diary_entries drop based_on_version, drop change_reason, drop refile_to;
