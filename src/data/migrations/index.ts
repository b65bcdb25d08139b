import type {Migration} from '../sqlite';
import {books} from './001-books';
import {sync} from './002-sync';

/** A file's format version is the count of these that it has had. A released one is never edited. */
export const BOOK_MIGRATIONS: Migration[] = [books, sync];
