export { BackupGroup } from './components/backup-group';
export { RestoreButton } from './components/restore-button';
