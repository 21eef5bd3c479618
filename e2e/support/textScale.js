/** Runs in the page, and applies `textScale` between the bundle's load and the first render. */
function installTextScale(textScale) {
  function requireWebExport(name) {
    const [moduleId] = [...window.__r.getModules()].find(([, {verboseName}]) =>
      verboseName.endsWith(`react-native-web/dist/exports/${name}/index.js`),
    );
    return window.__r(moduleId).default;
  }

  function overrideFontScale(Dimensions) {
    function setFontScale() {
      Dimensions.get('window').fontScale = textScale;
    }
    setFontScale();
    Dimensions.addEventListener('change', setFontScale);
  }

  function scaleTextComponent(Component, StyleSheet) {
    const {render} = Component;
    Component.render = (props, ref) => {
      const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
      if (props.allowFontScaling === false || !fontSize) {
        return render(props, ref);
      }
      const scale = Math.min(
        textScale,
        props.maxFontSizeMultiplier || Infinity,
      );
      const scaledStyle = {
        fontSize: fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return render({...props, style: [props.style, scaledStyle]}, ref);
    };
  }

  Object.defineProperty(window, 'preview', {
    configurable: true,
    set(value) {
      Object.defineProperty(window, 'preview', {value});
      const StyleSheet = requireWebExport('StyleSheet');
      overrideFontScale(requireWebExport('Dimensions'));
      scaleTextComponent(requireWebExport('Text'), StyleSheet);
      scaleTextComponent(requireWebExport('TextInput'), StyleSheet);
    },
  });
}

/**
 * Simulates the system's text size, which react-native-web ignores. As on a
 * phone, it honors `allowFontScaling` and `maxFontSizeMultiplier` and sets
 * `fontScale`. Call it before `openApp`.
 */
export function simulateTextScale(page, textScale) {
  return page.addInitScript(installTextScale, textScale);
}
