import { zMember, type ApiClient, type Member, type MemberCreateRequest } from '~/shared/api';

export function addMember(client: ApiClient, data: MemberCreateRequest): Promise<Member> {
  return client.request(zMember, { method: 'POST', url: '/members', data });
}
