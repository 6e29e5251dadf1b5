import type {ChatMessage} from '@pinnie/contract/chat';
import {LIMITS} from '@pinnie/contract/limits';
import type {ApiError} from '../networking/apiError';

/** The loaded part of a channel: every message whose id is greater than `cursor`, oldest first. */
export interface Conversation {
  /** 0 when no older messages remain. */
  cursor: number;
  messages: ChatMessage[];
}

export type FetchResult<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: ApiError};

export type FetchPage = (params: {
  after?: number;
  before?: number;
  limit?: number;
}) => Promise<FetchResult<ChatMessage[]>>;

/** Fetches the page that precedes message id `before`, or the latest page when it is omitted. */
export async function fetchPageBefore(
  fetchPage: FetchPage,
  before?: number,
): Promise<FetchResult<Conversation>> {
  const {data: messages, error} = await fetchPage({before});
  if (error) {
    return {error};
  }
  const isFullPage = messages.length === LIMITS.defaultMessagesPerPage;
  return {data: {cursor: isFullPage ? Number(messages[0]?.id) - 1 : 0, messages}};
}

export async function fetchAllPagesAfter(
  fetchPage: FetchPage,
  cursor: number,
): Promise<FetchResult<Conversation>> {
  const messages: ChatMessage[] = [];
  let hasNextPage = true;
  while (hasNextPage) {
    const after = Number(messages.at(-1)?.id ?? cursor);
    const {data: page, error} = await fetchPage({after, limit: LIMITS.messagesPerPage});
    if (error) {
      return {error};
    }
    messages.push(...page);
    hasNextPage = page.length === LIMITS.messagesPerPage;
  }
  return {data: {cursor, messages}};
}
