import type { PushGateway } from './push';

export const phonePush: PushGateway = {};
