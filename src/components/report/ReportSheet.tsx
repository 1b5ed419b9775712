// PLACEHOLDER(admin)
export function ReportSheet(_props: {
  providerId?: string;
  driverId?: string;
  subjectName: string;
  onClose(): void;
}): null {
  return null;
}
