export { BackupScreen as default } from '../../src/screens/backup/BackupScreen';
