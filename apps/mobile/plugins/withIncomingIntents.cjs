const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const METHODS = `  override fun onNewIntent(intent: Intent) {
    convertViewToSend(intent)
    super.onNewIntent(intent)
  }

  /** Android repeats the launch intent when it restores the activity or starts it from Recents. */
  private fun prepareLaunchIntent(isRestored: Boolean) {
    val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    convertViewToSend(intent)
    if ((isRestored || isFromHistory) && intent.type != null) intent = Intent(Intent.ACTION_MAIN)
  }

  private fun convertViewToSend(intent: Intent) {
    val uri = intent.data ?: return
    if (intent.action != Intent.ACTION_VIEW || uri.scheme != "content") return
    intent.setAction(Intent.ACTION_SEND)
    intent.setType(intent.type ?: "application/octet-stream")
    intent.putExtra(Intent.EXTRA_STREAM, uri)
  }`;

const INSERTIONS = [
  {
    tag: 'import',
    anchor: /^import android\.os\.Bundle/,
    offset: 0,
    newSrc: 'import android.content.Intent',
  },
  { tag: 'methods', anchor: /^class MainActivity/, offset: 1, newSrc: METHODS },
  {
    tag: 'launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: '    prepareLaunchIntent(savedInstanceState != null)',
  },
];

/**
 * Delivers Android's Open with as a share, because only expo-sharing reports a content URI's display
 * name and keeps an intent that arrives before JavaScript runs. Delivers each intent once.
 */
module.exports = function withIncomingIntents(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    for (const insertion of INSERTIONS) {
      modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        tag: `incoming-intents-${insertion.tag}`,
        src: modResults.contents,
        comment: '//',
      }).contents;
    }
    return activityConfig;
  });
};
