export function OutboxSender() {
  return null;
}
