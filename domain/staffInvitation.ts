/** The message that an approved company's contact shares with their colleagues. */
export function formatStaffInvitation(companyName: string): string {
  return `Brimful now fills cars with premium fuel in our car park while we work, never above the local average price. Get the Brimful app, add your car and choose “${companyName}” as your car park.`;
}
