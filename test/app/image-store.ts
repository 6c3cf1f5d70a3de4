export function anImageStore() {
  return {};
}
