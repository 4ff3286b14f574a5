/** `unknown`: the share sheet closed, and the platform does not report what the user chose. */
export type ExportOutcome = 'completed' | 'cancelled' | 'unknown';

export interface ExportFile {
  /** The recipient sees the last path segment as the file's name. */
  uri: string;
  mimeType: string;
}

/** On iOS these promises can stay pending after a cancelled activity: never block the UI on one. */
export interface FileExporter {
  shareFile: (file: ExportFile) => Promise<ExportOutcome>;
  /** Saves a copy at a location that the user picks. */
  saveFile: (file: ExportFile) => Promise<ExportOutcome>;
  shareText: (text: { subject: string; message: string }) => Promise<ExportOutcome>;
}

export type FileExportMethod = 'shareFile' | 'saveFile';
