/** A notifier that never rings. It holds what is pending, and lists its calls. */
export function memoryNotifier(permission = 'granted') {
  const pending = new Map();
  const calls = [];
  return {
    pending,
    calls,
    worksWhileClosed: true,
    permissionState: async () => permission,
    requestPermission: async () => (permission = 'granted'),
    async schedule(reminder) {
      calls.push(`schedule ${reminder.title}`);
      pending.set(reminder.id, reminder);
    },
    async cancel(id) {
      calls.push(`cancel ${pending.get(id).title}`);
      pending.delete(id);
    },
    pendingIds: async () => [...pending.keys()],
    dismissAll: async () => void calls.push('dismissAll'),
    onTap: () => () => undefined,
  };
}
