import type { Topic } from '@wellmet/contract/edition-editor';
import { allRows, onlyRow, type Db } from '../db/query.ts';

export function listTopics(db: Db, editionId: string): Promise<Topic[]> {
  return allRows<Topic>(
    db,
    `SELECT id::text, name,
       (SELECT count(*) FROM interests WHERE topic_id = topics.id) AS "declaredBy"
     FROM topics WHERE edition_id = $1 ORDER BY name`,
    [editionId],
  );
}

export function insertTopic(db: Db, editionId: string, name: string): Promise<Topic> {
  return onlyRow<Topic>(
    db,
    `INSERT INTO topics (edition_id, name) VALUES ($1, $2)
     RETURNING id::text, name, 0 AS "declaredBy"`,
    [editionId, name],
  );
}

export async function renameTopic(db: Db, editionId: string, topic: Topic): Promise<void> {
  const values = [editionId, topic.id, topic.name];
  await db.query('UPDATE topics SET name = $3 WHERE edition_id = $1 AND id = $2', values);
}

export async function deleteTopic(db: Db, editionId: string, topicId: string): Promise<void> {
  await db.query('DELETE FROM topics WHERE edition_id = $1 AND id = $2', [editionId, topicId]);
}
