/** The Complete form as typed. It is stored, because Android may kill the app while the camera is open. */
export interface CompletionDraft {
  isCarConfirmed: boolean;
  deliveredLitres: string;
  meterReading: string;
  photoFileName: string | null;
}

export const EMPTY_COMPLETION_DRAFT: CompletionDraft = {
  isCarConfirmed: false,
  deliveredLitres: '',
  meterReading: '',
  photoFileName: null,
};
