import {
  collectionItemSchema,
  collectionSchema,
  newCollectionSchema,
  offlineMarkSchema,
  renamingSchema,
  reorderingSchema,
  savingSchema,
} from '@keva/core';
import { Router } from 'express';
import type { Parts } from '../config/parts';
import { makeChange, UNDO_FIELD } from '../controllers/change';
import { requireLearner } from '../middleware/requireLearner';
import { addItem, removeItem, reorderItems } from '../models/collectionItems';
import { addCollection, removeCollection, renameCollection } from '../models/collections';
import { addSave, markOffline, removeSave } from '../models/saves';

const ITEM = '/collections/:collectionId/clips/:clipId';
const unsavingSchema = savingSchema.extend(UNDO_FIELD);
const deletionSchema = collectionSchema.pick({ id: true });

export function libraryRoutes(parts: Parts): Router {
  const signedIn = requireLearner(parts);
  return Router()
    .put('/saves/:clipId', signedIn, makeChange(parts, savingSchema, addSave))
    .delete('/saves/:clipId', signedIn, makeChange(parts, unsavingSchema, removeSave))
    .put('/saves/:clipId/offline', signedIn, makeChange(parts, offlineMarkSchema, markOffline))
    .put('/collections/:id', signedIn, makeChange(parts, newCollectionSchema, addCollection))
    .patch('/collections/:id', signedIn, makeChange(parts, renamingSchema, renameCollection))
    .delete('/collections/:id', signedIn, makeChange(parts, deletionSchema, removeCollection))
    .put('/collections/:id/order', signedIn, makeChange(parts, reorderingSchema, reorderItems))
    .put(ITEM, signedIn, makeChange(parts, collectionItemSchema, addItem))
    .delete(ITEM, signedIn, makeChange(parts, collectionItemSchema, removeItem));
}
