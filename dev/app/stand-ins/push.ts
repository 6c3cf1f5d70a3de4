import type { PushGateway } from '@/services/push';

export function createFakePush(): PushGateway {
  return {};
}
