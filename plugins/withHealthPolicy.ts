import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

// React Native reads the first link from getIntent, and later ones from onNewIntent.
const overridesFor = (
  url: string,
): string => `  override fun getIntent(): Intent? = super.getIntent()?.let { withPolicyAsLink(it) }

  override fun onNewIntent(intent: Intent) = super.onNewIntent(withPolicyAsLink(intent))

  private fun withPolicyAsLink(given: Intent): Intent = when (given.action) {
    "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE" ->
      Intent(Intent.ACTION_VIEW, Uri.parse("${url}"))
    else -> given
  }`;

function insertAfter(anchor: RegExp, tag: string, newSrc: string, src: string): string {
  return CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 1, comment: '//' }).contents;
}

/** Health Connect asks for the privacy policy with an intent that has no link. This opens `url` for it. */
const withHealthPolicy: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withMainActivity(config, (mod) => {
    const imports = 'import android.content.Intent\nimport android.net.Uri';
    const imported = insertAfter(/^package /, 'health-policy-imports', imports, mod.modResults.contents);
    mod.modResults.contents = insertAfter(
      /^class MainActivity/,
      'health-policy-link',
      overridesFor(url),
      imported,
    );
    return mod;
  });

export default withHealthPolicy;
