import { id } from '@wellmet/contract/fields';
import type { Request, RequestHandler } from 'express';
import { findCaller, type Caller } from '../auth/queries.ts';
import type { Db } from '../db/query.ts';
import type { Member } from '../memberships/queries.ts';
import { orNotFound, Refusal } from './errors.ts';

const callers = new WeakMap<Request, Caller>();

export function requireSignIn(db: Db): RequestHandler {
  return async (request, _response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const caller = token && (await findCaller(db, token));
    if (!caller) throw new Refusal('signed-out');
    callers.set(request, caller);
    next();
  };
}

export function callerOf(request: Request): Caller {
  const caller = callers.get(request);
  if (!caller) throw new Refusal('signed-out');
  return caller;
}

export function idParam(request: Request, name: string): string {
  const result = id.safeParse(request.params[name]);
  if (!result.success) throw new Refusal('invalid-input', `${name}: This is not a valid id.`);
  return result.data;
}

export function membershipOf(request: Request, editionId: string): Member | undefined {
  const { userId, memberships } = callerOf(request);
  const membership = memberships.find((held) => held.editionId === editionId);
  return membership && { userId, ...membership };
}

/** The caller's membership of the route's `:editionId`. To anyone else the edition is not there. */
export function requireMember(request: Request): Member {
  return orNotFound(membershipOf(request, idParam(request, 'editionId')));
}

export function requireOrganizer(request: Request): Member {
  const member = requireMember(request);
  if (member.role !== 'organizer') throw new Refusal('organizers-only');
  return member;
}
