import {
  createAsset,
  renderLabels,
  setAssetRetired,
  setPasswordLinked,
  updateAsset,
} from '../controllers/asset.controller.js';
import { assetCommands } from '../domain/commands/assets.js';
import { defineRoute } from './defineRoute.js';

export const assetRoutes = [
  defineRoute(assetCommands.create, 'site.work', createAsset),
  defineRoute(assetCommands.update, 'site.work', updateAsset),
  defineRoute(assetCommands.setRetired, 'site.work', setAssetRetired),
  defineRoute(assetCommands.setPasswordLinked, 'site.work', setPasswordLinked),
  defineRoute(assetCommands.renderLabels, 'workspace.read', renderLabels),
];
