import { phone } from './phone';

// The library's own test double forgets everything when the app restarts, and hides its contents.
export function createMMKV({ id = 'mmkv.default' } = {}) {
  const values = () => phone.storage.get(id) ?? phone.storage.set(id, new Map()).get(id)!;
  const getter = (type: string) => (key: string) =>
    typeof values().get(key) === type ? values().get(key) : undefined;
  return {
    id,
    set: (key: string, value: unknown) => void values().set(key, value),
    getString: getter('string'),
    getNumber: getter('number'),
    getBoolean: getter('boolean'),
    contains: (key: string) => values().has(key),
    remove: (key: string) => values().delete(key),
    getAllKeys: () => [...values().keys()],
    clearAll: () => values().clear(),
    trim() {},
  };
}
