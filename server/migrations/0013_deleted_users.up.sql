-- A request that was authenticated before its account's deletion must not store personal data after it.
-- The argument names the column of the user's id. The lock waits for a deletion in progress.
CREATE FUNCTION refuse_deleted_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (SELECT status FROM users WHERE id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid FOR KEY SHARE) = 'deleted' THEN
        RAISE check_violation USING CONSTRAINT = 'user_not_deleted',
            MESSAGE = format('%s.%s names a deleted user', TG_TABLE_NAME, TG_ARGV[0]);
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER user_not_deleted BEFORE INSERT ON addresses FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('user_id');
CREATE TRIGGER user_not_deleted BEFORE INSERT ON drivers FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('user_id');
CREATE TRIGGER user_not_deleted BEFORE INSERT ON family_members FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('user_id');
CREATE TRIGGER user_not_deleted BEFORE INSERT ON favorites FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('user_id');
CREATE TRIGGER user_not_deleted BEFORE INSERT ON providers FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('owner_user_id');
CREATE TRIGGER user_not_deleted BEFORE INSERT ON reports FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('reporter_id');
CREATE TRIGGER user_not_deleted BEFORE INSERT ON reviews FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('client_id');
CREATE TRIGGER user_not_deleted BEFORE INSERT ON uploads FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('owner_user_id');
