class BackupError(Exception):
    """A backup or restore was refused and changed nothing. The message is for the operator."""
