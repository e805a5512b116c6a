-- A merge moves withdrawn records too, and had to read every child's to find them.
drop index records_child;
create index records_child on records (child_id, occurred_on, seq);
create index distinct_children_other on distinct_children (other_id);
