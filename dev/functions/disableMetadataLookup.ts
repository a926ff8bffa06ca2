// Keeps google-auth-library from probing for a cloud metadata server. The Firebase CLI's discovery
// process does not inherit the launcher's environment, so the variable is set in code.
process.env.METADATA_SERVER_DETECTION = 'none';
