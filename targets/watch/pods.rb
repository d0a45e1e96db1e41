# Read into the Podfile, so paths start from ios/.
platform :watchos, '10.0'

pod 'QuickJSNG', podspec: '../targets/quickjs/QuickJSNG.podspec', inhibit_warnings: true
pod 'ScriptBridge', path: '../targets/quickjs', modular_headers: true
