-- Every revision that a library has had. A revision is the time of its write in microseconds, so a
-- database restored from a backup never repeats a lost one, and a cursor that is missing here comes
-- from writes that the restore lost.
CREATE TABLE library_revisions (
    user_id uuid NOT NULL REFERENCES libraries ON DELETE CASCADE,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, revision)
);
