export interface FileStorage {}
