-- Up Migration

-- One row. A server reuses the unit tree that it has loaded until this value changes.
-- Every writer holds the organization lock, so none waits for this row.
CREATE TABLE unit_tree_revision (revision bigint NOT NULL);
INSERT INTO unit_tree_revision VALUES (0);

CREATE FUNCTION advance_unit_tree_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE unit_tree_revision SET revision = revision + 1;
  RETURN NULL;
END
$$;

CREATE TRIGGER units_advance_tree_revision AFTER INSERT OR UPDATE OR DELETE ON units
  FOR EACH STATEMENT EXECUTE FUNCTION advance_unit_tree_revision();
CREATE TRIGGER users_advance_tree_revision AFTER INSERT OR UPDATE OF unit_id, status OR DELETE ON users
  FOR EACH STATEMENT EXECUTE FUNCTION advance_unit_tree_revision();
