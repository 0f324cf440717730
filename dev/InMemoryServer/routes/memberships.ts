import {
    getActiveMemberships,
    getUserMemberships,
    isHost,
    type RequestContext,
    requireEvent,
    requireHost,
    requireMember,
    requireUser,
    type Routes,
} from '../access';
import { HttpError } from '../errors';
import { endMembership } from '../mutations';
import type { Schemas } from '../records';
import { createEmptyResponse, createPageResponse } from '../responses';
import { serializeMembership } from '../serializers';

function listMemberships(context: RequestContext): Response {
    const { event } = requireEvent(context);
    const memberships = getActiveMemberships(event)
        .sort((first, second) => first.displayName.localeCompare(second.displayName))
        .map((member) => serializeMembership(member, context.store.now));
    return createPageResponse(memberships, context.query);
}

function deleteMembership(context: RequestContext): Response {
    const { member, caller } = requireMember(context);
    if (member !== caller) requireHost(caller);
    if (isHost(member)) throw new HttpError('host_cannot_leave');
    endMembership(context.store, member, member === caller ? 'left' : 'removed');
    return createEmptyResponse();
}

function blockMember(context: RequestContext): Response {
    const { member, caller } = requireMember(context);
    if (member === caller) throw new HttpError('own_membership');
    caller.blockedMemberships.add(member);
    return createEmptyResponse();
}

function unblockMember(context: RequestContext): Response {
    const { member, caller } = requireMember(context);
    caller.blockedMemberships.delete(member);
    return createEmptyResponse();
}

function listBlocks(context: RequestContext): Response {
    const items: Schemas['Block'][] = getUserMemberships(context.store, requireUser(context))
        .flatMap((membership) => [...membership.blockedMemberships])
        .filter((member) => !member.isRemoved)
        .map(({ id, displayName, event }) => ({
            membershipId: id,
            displayName,
            eventId: event.id,
            eventName: event.name,
        }));
    return Response.json({ items });
}

export const membershipRoutes: Routes = {
    'GET /events/:id/memberships': listMemberships,
    'DELETE /memberships/:id': deleteMembership,
    'PUT /memberships/:id/block': blockMember,
    'DELETE /memberships/:id/block': unblockMember,
    'GET /me/blocks': listBlocks,
};
