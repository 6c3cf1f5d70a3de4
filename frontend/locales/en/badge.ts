export const badge = {
  title: 'Badge',
  qrLabel: 'Your badge’s QR code',
  checkedInAt: 'Checked in at {{time}}',
  notCheckedIn: 'Not checked in yet',
  hint: 'Show this at the door. It works offline.',
} as const;
