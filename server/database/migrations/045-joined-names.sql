-- Names are searched without their spaces, so that "delacruz" finds "De La Cruz".
create index users_joined_name on users using gin (replace(search_name, ' ', '') gin_trgm_ops);
create index children_joined_name on children using gin (replace(search_name, ' ', '') gin_trgm_ops);
