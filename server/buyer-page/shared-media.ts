import {sql} from 'kysely';
import {mediaIdOf, mediaPath} from '../../rules/media';
import {recordReader} from '../database/read-records';
import {noSuchMedia} from '../media/send-media';
import type {Services} from '../services';
import {openLink} from '../shares/links';

/** Passes the logo, the link's pages, and the media of its products that are on sale. */
export async function checkMediaShared(
  {database, clock}: Services,
  token: string,
  mediaId: string,
): Promise<void> {
  const {share} = await openLink(recordReader(database), token, clock());
  const url = mediaPath(mediaId);
  if (!mediaIdOf(url)) {
    throw noSuchMedia();
  }
  // In SQL, since reading the whole offer for each picture would be slow.
  const {rows} = await sql`
    with catalog as (
      select pages, product_ids from catalogs where id = ${share.catalogId} and active
    )
    select from company where logo_url = ${url}
    union all
    select from catalog where pages @> ${JSON.stringify([{imageUrl: url}])}
    union all
    select from products join product_lines on product_lines.id = line_id
    where (image_urls ? ${url} or video_url = ${url})
      and products.active and product_lines.active
      and array[products.id] <@ (
        (select product_ids from catalog) ||
        (select product_ids from promotions where id = ${share.promotionId})
      )
    limit 1
  `.execute(database);
  if (rows.length === 0) {
    throw noSuchMedia();
  }
}
