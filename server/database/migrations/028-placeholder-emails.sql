-- Version 2.0.0 imported placeholders such as none@none.com as real emails, so a stranger's mailbox
-- could get a family's invitation. They are removed from imported families that never signed in.
create temporary table placeholder_emails as
select id, email from users
where kept_by_desk
  and (
    email ~ '^(no|none|no[-_.]?(e-?mail|mail|reply|address)|n/a|null|unknown|declined|refused|nobody|dummy|do[-_.]?not[-_.]?(reply|e?mail)|not[-_.]?(provided|given|available)|x{3,})\d*@'
    or email ~ '@(no|none|na|no-?e?mail|unknown|null|declined|refused|nowhere|fake)\.(com|net|org)$|\.(invalid|none)$'
    or email ~ '^(na|test|email|x)@(\1|e?mail|gmail|example)\.'
  )
  and (imported or id in (
    select subject_id from audit_events
    where action = 'guardian.registered' and detail ->> 'imported' = 'true'));

update users set email = null where id in (select id from placeholder_emails);

-- One that went to an admin is left to the admin's decision.
update invitations set ended_at = now()
where ended_at is null and approval_id is null
  and (guardian_id, email) in (select id, email from placeholder_emails);

drop table placeholder_emails;
