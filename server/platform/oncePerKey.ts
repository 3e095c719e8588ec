/** The result looks each key up once, however often it is asked for it. */
export function oncePerKey<Key, Value>(lookUp: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? lookUp(key);
    known.set(key, value);
    return value;
  };
}
