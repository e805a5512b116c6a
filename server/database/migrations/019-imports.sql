-- A hash of each spreadsheet row that was imported. The row is then known again even after its
-- child was corrected, merged or deleted.
create table imported_rows (fingerprint text collate "C" primary key);

-- An import looks up thousands of whole names, which the trigram indexes do slowly.
create index users_name on users (search_name) where role = 'guardian';
create index children_name on children (search_name, date_of_birth);
