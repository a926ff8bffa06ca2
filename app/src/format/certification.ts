/** Reefcall verifies no credentials, so a certification is never shown without this qualifier. */
export function formatCertification(certification: string): string {
  return `${certification} (self-stated)`;
}
