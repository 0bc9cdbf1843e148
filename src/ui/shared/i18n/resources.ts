import { common } from './en/common';

export const ENGLISH_RESOURCES = {
  common,
};
