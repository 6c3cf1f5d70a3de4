import type { Change } from './changes.ts';
import type { Acknowledgement, Message, NewMessage } from './chat.ts';

export interface ServerEvents {
  changed: (change: Change) => void;
  'message:new': (message: Message) => void;
}

export interface PhoneEvents {
  'message:send': (message: NewMessage, acknowledge: (answer: Acknowledgement) => void) => void;
}
