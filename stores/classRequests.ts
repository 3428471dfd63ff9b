import { unwrapData } from '@/services/api/apiClient';
import type { CollectionName, Schemas, SyncedRecord } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useSession } from './session';

export type InviteRole = Exclude<Schemas['Role'], 'admin'>;

interface ClassRequests {
  updateClass: (patch: Schemas['ClassPatch']) => Promise<void>;
  startSchoolYear: (input: { name: string; schoolYear: string; clearsTimetable: boolean }) => Promise<void>;
  regenerateInviteCode: (role: InviteRole) => Promise<void>;
  regenerateSchoolCode: () => Promise<void>;
  linkSchool: (code: string) => Promise<void>;
  unlinkSchool: () => Promise<void>;
  removeLinkedClass: (linkedClassId: string) => Promise<void>;
  updateMember: (userId: string, patch: Schemas['MemberPatch']) => Promise<void>;
  readmitMember: (userId: string) => Promise<void>;
  removeMember: (userId: string) => Promise<void>;
  deleteClass: () => Promise<void>;
}

/** The writes that manage the active class. Each needs a connection, and resolves once the cache has its result. */
export function useClassRequests(): ClassRequests {
  const { api, sync } = useSession();
  const { classId, schoolClass } = useActiveClass();
  const params = { path: { classId } };

  async function cacheResult(
    collection: CollectionName,
    call: Promise<{ data?: SyncedRecord; response: Response }>,
  ): Promise<void> {
    await sync.cacheResponse(collection, unwrapData(call));
  }

  return {
    updateClass: (body) => cacheResult('classes', api.PATCH('/classes/{classId}', { params, body })),
    startSchoolYear(input) {
      const body = { ...input, version: schoolClass.version };
      return cacheResult('classes', api.POST('/classes/{classId}/school-years', { params, body }));
    },
    regenerateInviteCode: (role) =>
      cacheResult('classes', api.POST('/classes/{classId}/invite-codes', { params, body: { role } })),
    regenerateSchoolCode: () => cacheResult('schools', api.POST('/classes/{classId}/school-code', { params })),
    linkSchool: (code) =>
      cacheResult('classes', api.POST('/classes/{classId}/school-link', { params, body: { code } })),
    unlinkSchool: () => cacheResult('classes', api.DELETE('/classes/{classId}/school-link', { params })),
    async removeLinkedClass(linkedClassId) {
      const path = { classId, linkedClassId };
      await api.DELETE('/classes/{classId}/linked-classes/{linkedClassId}', { params: { path } });
      await sync.synchronizeScopes();
    },
    updateMember(userId, body) {
      const path = { classId, userId };
      return cacheResult('members', api.PATCH('/classes/{classId}/members/{userId}', { params: { path }, body }));
    },
    readmitMember(userId) {
      const path = { classId, userId };
      return cacheResult('members', api.POST('/classes/{classId}/members/{userId}/readmission', { params: { path } }));
    },
    async removeMember(userId) {
      await api.DELETE('/classes/{classId}/members/{userId}', { params: { path: { classId, userId } } });
      await sync.synchronizeScopes();
    },
    async deleteClass() {
      await api.DELETE('/classes/{classId}', { params });
      await sync.synchronizeScopes();
    },
  };
}
