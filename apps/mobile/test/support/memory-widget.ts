/** A widget host that keeps every snapshot it is given. Set `broken` to make it refuse. */
export function memoryWidget() {
  const host = {
    writes: [],
    broken: false,
    face: () => host.writes.at(-1).entries[0].face,
    read: async () => host.writes.at(-1) ?? null,
    async write(snapshot) {
      if (host.broken) throw new Error('No room');
      host.writes.push(JSON.parse(JSON.stringify(snapshot)));
    },
  };
  return host;
}
