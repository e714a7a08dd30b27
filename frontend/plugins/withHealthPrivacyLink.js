// Google Play requires Health Connect's "privacy policy" link to show the app's policy. Its intent
// has no URL, so React Native would not report it. This plugin converts it to a deep link.
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

function getKotlinMethods(scheme) {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(convertHealthIntent(intent))
  }

  private fun convertHealthIntent(source: android.content.Intent): android.content.Intent =
    when (source.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE" ->
        android.content.Intent(
          android.content.Intent.ACTION_VIEW,
          android.net.Uri.parse("${scheme}://privacy"),
        )
      else -> source
    }`;
}

function insertCode(src, insertion) {
  return CodeGenerator.mergeContents({ src, offset: 1, comment: '//', ...insertion }).contents;
}

module.exports = function withHealthPrivacyLink(appConfig) {
  return withMainActivity(appConfig, (config) => {
    const sourceWithMethods = insertCode(config.modResults.contents, {
      tag: 'health-privacy-methods',
      anchor: /class MainActivity/,
      newSrc: getKotlinMethods(config.scheme),
    });
    config.modResults.contents = insertCode(sourceWithMethods, {
      tag: 'health-privacy-launch',
      anchor: /fun onCreate\(/,
      newSrc: '    intent = convertHealthIntent(intent)',
    });
    return config;
  });
};
