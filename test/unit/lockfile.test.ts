import lockfile from '../../package-lock.json';

// A second copy splits React contexts. The browser build hides that, and a phone crashes on the first toast.
test('holds each Tamagui and TanStack package once', () => {
  const names = Object.keys(lockfile.packages)
    .map((folder) => folder.split('node_modules/').at(-1)!)
    .filter((name) => /^(tamagui$|@tamagui\/|@tanstack\/)/.test(name));

  expect(names).toContain('@tamagui/portal');
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
