/** Each Skia element renders as a host element of its name, whose props a test can read. */
module.exports = Object.fromEntries(
  ['Canvas', 'Group', 'Path', 'Line', 'Circle', 'Rect', 'RoundedRect', 'Points', 'DashPathEffect'].map(
    (name) => [name, `Skia${name}`],
  ),
);
