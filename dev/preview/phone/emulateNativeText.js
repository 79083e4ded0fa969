import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {
  Dimensions,
  I18nManager,
  StyleSheet,
  Text,
  TextInput,
} from 'react-native';

// React Native mirrors the alignment of Text, but not of TextInput, in a right-to-left layout.
const MIRRORED_ALIGNMENTS = {left: 'right', right: 'left'};
const SHRINK_STEP = 0.05;

function getNativeStyle(props, {fontScale, isMirrored}) {
  const {fontSize, lineHeight, textAlign} = StyleSheet.flatten(props.style);
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  return {
    ...(fontSize && {fontSize: fontSize * scale}),
    ...(lineHeight && {lineHeight: lineHeight * scale}),
    ...(isMirrored &&
      textAlign in MIRRORED_ALIGNMENTS && {
        textAlign: MIRRORED_ALIGNMENTS[textAlign],
      }),
  };
}

function isTruncated(element) {
  // Glyphs can exceed their line by a few pixels; a hidden line exceeds it by more.
  const hiddenHeight = element.scrollHeight - element.clientHeight;
  return element.scrollWidth > element.clientWidth || hiddenHeight > 8;
}

function useFontSizeToFit(elementRef, props, fontSize) {
  const {adjustsFontSizeToFit, minimumFontScale = 0.3, children} = props;
  useLayoutEffect(() => {
    if (!adjustsFontSizeToFit || !fontSize) {
      return undefined;
    }
    const element = elementRef.current;
    const shrinkToFit = () => {
      let scale = 1;
      do {
        element.style.fontSize = `${fontSize * scale}px`;
        scale -= SHRINK_STEP;
      } while (isTruncated(element) && scale >= minimumFontScale);
    };
    const observer = new window.ResizeObserver(() =>
      requestAnimationFrame(shrinkToFit),
    );
    observer.observe(element.parentElement);
    return () => observer.disconnect();
  }, [elementRef, adjustsFontSizeToFit, minimumFontScale, fontSize, children]);
}

/** Adds what react-native-web's text lacks: font scaling, adjustsFontSizeToFit and mirrored alignment. */
export function emulateNativeText(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
  Dimensions.addEventListener('change', () => Dimensions.get('window'));

  [Text, TextInput].forEach(Component => {
    const renderWebText = Component.render;
    Component.render = function NativeText(props, ref) {
      const elementRef = useRef(null);
      const nativeStyle = getNativeStyle(props, {
        fontScale,
        isMirrored: I18nManager.isRTL && Component === Text,
      });
      useImperativeHandle(ref, () => elementRef.current);
      useFontSizeToFit(elementRef, props, nativeStyle.fontSize);
      return renderWebText(
        {...props, style: [props.style, nativeStyle]},
        elementRef,
      );
    };
  });
}
