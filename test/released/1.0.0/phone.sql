BEGIN TRANSACTION;
CREATE TABLE keptValues (key text primary key, value text not null);
INSERT INTO "keptValues" VALUES('settings','{"language":"ur"}');
INSERT INTO "keptValues" VALUES('session','{"me":{"phone":"+923001234567","member":{"id":"5617c534-b2e7-4a06-8bc6-613bc63c85a3","shopId":"72e59b15-8f72-490e-9adf-1d080a0c8945","phone":"+923001234567","name":null,"role":"owner","perms":{"sell":true,"collect":true,"parties":true,"stock":true,"reports":true,"editDelete":true},"status":"active"},"shop":{"id":"72e59b15-8f72-490e-9adf-1d080a0c8945","name":"Noor General Store","phone":"+923001234567","address":"Shop 14, Main Bazaar, Lahore","currency":"PKR","country":"PK","timeZone":"Asia/Karachi","logoUrl":null,"closingLine":"Thank you for your custom.","updatedAt":"2026-12-01T06:00:00.010Z","createdBy":"5617c534-b2e7-4a06-8bc6-613bc63c85a3","updatedBy":"5617c534-b2e7-4a06-8bc6-613bc63c85a3","versionId":"d3c999f3-138a-475d-bff4-45737a093a5f"},"billLetter":"A","colleagues":[{"id":"5617c534-b2e7-4a06-8bc6-613bc63c85a3","name":null,"phone":"+923001234567","role":"owner"}]},"newShopId":null,"parked":[],"removedFrom":null}');
COMMIT;
PRAGMA user_version = 1;
