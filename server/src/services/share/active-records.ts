import { Any, type EntityManager } from 'typeorm';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { isActivePost } from './share-deadlines.ts';
import { SharePostEntity } from './share-post.entity.ts';

/** Counts the user's posts that are open or reserved at `now`. */
export async function countActivePosts(
  manager: EntityManager,
  userId: string,
  now: Date,
): Promise<number> {
  const posts = await manager.findBy(SharePostEntity, {
    userId,
    status: Any(['open', 'reserved']),
  });
  return posts.filter((post) => isActivePost(post, now)).length;
}

/** Counts the picker's requests that are pending or accepted at `now`. */
export async function countActiveRequests(
  manager: EntityManager,
  pickerId: string,
  now: Date,
): Promise<number> {
  const requests = await manager.find(PickupRequestEntity, {
    where: { pickerId, status: Any(['pending', 'accepted']) },
    relations: { post: true },
  });
  return requests.filter(({ post }) => isActivePost(post, now)).length;
}
