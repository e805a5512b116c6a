-- Names are also searched without their spaces, so that "delacruz" finds "De La Cruz". One index
-- holds both spellings, which share most of their trigrams.
drop index users_search, children_search;
create index users_search on users
  using gin ((replace(search_name, ' ', '') || ' ' || search_name || ' ') gin_trgm_ops);
create index children_search on children
  using gin ((replace(search_name, ' ', '') || ' ' || search_name || ' ') gin_trgm_ops);
