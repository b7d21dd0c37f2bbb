export const TABS = [
  { name: 'collection', icon: 'watch', first: 'Collection' },
  { name: 'timegrapher', icon: 'pulse', first: 'Timegrapher' },
  { name: 'clock', icon: 'time', first: 'ReferenceClock' },
  { name: 'reports', icon: 'document-text', first: 'Reports' },
  { name: 'settings', icon: 'settings-sharp', first: 'Settings' },
] as const;
