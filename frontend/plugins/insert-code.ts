import { CodeGenerator } from 'expo/config-plugins';

/** The first line that runs when the iOS app launches. */
export const IOS_LAUNCH = /let delegate = ReactNativeDelegate\(\)/;

/** Adds the code once, however often it runs. Throws if the template has lost the anchor. */
export function insertAbove(anchor: RegExp, tag: string, newSrc: string, src: string): string {
  return CodeGenerator.mergeContents({ anchor, tag, newSrc, src, offset: 0, comment: '//' })
    .contents;
}
