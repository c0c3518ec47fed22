words: {日本年金機構: Japan Pension Service, 市: City, 区: Ward, 町: Town, 税務署: Tax Office, 銀行: Bank, 株式会社: ""}
