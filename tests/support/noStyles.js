// Jest draws nothing, so style sheets load as this empty module.
