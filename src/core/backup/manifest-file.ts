/** A zip or folder that holds a file of this name is a backup. */
export const MANIFEST_FILE = 'route-heatmap-backup.json';
