/** The folder in Documents that holds databases and videos. The build keeps it out of backups. */
export const PRIVATE_FOLDER_NAME = 'Stintbook';
