"""Notify listeners of revisions and revoked access"""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION notify_revision_advanced() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('revision_advanced', NEW.id || ' ' || NEW.revision);
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER revision_advanced AFTER UPDATE OF revision ON workspace
        FOR EACH ROW EXECUTE FUNCTION notify_revision_advanced()
    """)
    # The trigger's argument names the column whose value becomes the payload.
    op.execute("""
        CREATE FUNCTION notify_access_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('access_revoked', to_jsonb(OLD) ->> TG_ARGV[0]);
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER access_revoked AFTER DELETE ON session_token
        FOR EACH ROW EXECUTE FUNCTION notify_access_revoked('id')
    """)
    op.execute("""
        CREATE TRIGGER access_revoked AFTER DELETE ON workspace
        FOR EACH ROW EXECUTE FUNCTION notify_access_revoked('id')
    """)
    op.execute("""
        CREATE TRIGGER access_revoked AFTER UPDATE OF status ON member
        FOR EACH ROW WHEN (NEW.status <> 'active')
        EXECUTE FUNCTION notify_access_revoked('workspace_id')
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION notify_revision_advanced, notify_access_revoked CASCADE")
